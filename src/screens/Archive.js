import { Screen } from "../components/layout/Screen";

export const Archive = () => <Screen title="Archive" />;
