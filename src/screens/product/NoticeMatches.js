import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Text } from "../../components/controls/Text";
import { Section } from "../../components/layout/Section";
import { NoticeCard } from "../../components/notices/NoticeCard";
import { selectNoticeMatchesOf } from "../../store/slices/notices.slice";
import { useNewMatches, useNoticeCheck } from "../safety/useNotices";

export const NoticeMatches = ({ product }) => {
  const { t } = useTranslation();
  const matches = useSelector((state) => selectNoticeMatchesOf(state, product.id));
  const isNew = useNewMatches(matches);
  const { isClear, problem, status } = useNoticeCheck();
  return (
    <Section small title={t("notices.onProduct")}>
      {matches.map((match) => (
        <NoticeCard key={match.id} match={match} isNew={isNew(match)} />
      ))}
      {isClear && matches.length === 0 && <Text>{t("notices.noneOnProduct")}</Text>}
      <Text variant="small">{status}</Text>
      {problem && <Text variant="small">{problem}</Text>}
      <Text variant="caption" muted>
        {t("notices.disclaimer")}
      </Text>
    </Section>
  );
};
