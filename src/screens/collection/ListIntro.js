import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { useDevice } from "../../components/app/DeviceContext";
import { CategoryCircles } from "../../components/collection/CategoryCircles";
import { Banner } from "../../components/feedback/Banner";
import { browse, selectCategory } from "../../store/slices/browse.slice";
import { HeatBanner } from "./HeatBanner";

const Intro = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { space } = useDevice();
  const category = useSelector(selectCategory);
  return (
    <>
      <CategoryCircles value={category} onChange={(chosen) => dispatch(browse({ category: chosen }))} />
      {space === "demo" && <Banner icon="flask-outline" message={t("common.demo")} />}
      <HeatBanner />
    </>
  );
};

export const ListIntro = memo(Intro);
