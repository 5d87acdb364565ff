import { Screen } from "../components/layout/Screen";

export const ProductNew = () => <Screen title="ProductNew" />;
