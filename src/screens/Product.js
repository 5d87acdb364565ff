import { Screen } from "../components/layout/Screen";

export const Product = () => <Screen title="Product" />;
