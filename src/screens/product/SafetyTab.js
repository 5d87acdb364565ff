import { HeatHistory } from "./HeatHistory";
import { IngredientMatches } from "./IngredientMatches";
import { NoticeMatches } from "./NoticeMatches";

export const SafetyTab = ({ product }) => (
  <>
    <NoticeMatches product={product} />
    <IngredientMatches product={product} />
    <HeatHistory product={product} />
  </>
);
