import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Row } from "../components/controls/Row";
import { Badge } from "../components/feedback/Badge";
import { Screen } from "../components/layout/Screen";
import { Section } from "../components/layout/Section";
import { selectUnseenNoticeCount } from "../store/slices/notices.slice";
import { groupBy } from "../utils/collections";
import { usePlanGate } from "./hooks/usePlanGate";

const Destination = ({ name, icon, feature, onOpen }) => {
  const { t } = useTranslation();
  const { allowed, guard } = usePlanGate(feature);
  const unseen = useSelector((state) => (name === "Safety" ? selectUnseenNoticeCount(state) : 0));
  let end;
  if (!allowed) end = <Badge title={t("plan.paid")} />;
  else if (unseen > 0) end = <Badge tone="bad" title={t("common.menu.unseen", { count: unseen })} />;
  return <Row icon={icon} title={t(`common.menu.to.${name}`)} end={end} onPress={guard(onOpen)} />;
};

export const Menu = ({ navigation, destinations }) => {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.menu.title")}>
      {[...groupBy(destinations, ({ menu }) => menu)].map(([group, members]) => (
        <Section key={group} title={t(`common.menu.groups.${group}`)}>
          {members.map((member) => (
            <Destination key={member.name} {...member} onOpen={() => navigation.replace(member.name)} />
          ))}
        </Section>
      ))}
    </Screen>
  );
};
