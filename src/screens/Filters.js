import { Screen } from "../components/layout/Screen";

export const Filters = () => <Screen title="Filters" />;
