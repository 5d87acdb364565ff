import { Screen } from "../components/layout/Screen";

export const ProductEdit = () => <Screen title="ProductEdit" />;
