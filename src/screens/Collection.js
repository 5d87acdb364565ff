import { Screen } from "../components/layout/Screen";

export const Collection = () => <Screen title="Collection" />;
