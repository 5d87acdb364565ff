import { Screen } from "../components/layout/Screen";

export const Deleted = () => <Screen title="Deleted" />;
