import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { useFormat } from "../components/app/useFormat";
import { Button } from "../components/controls/Button";
import { Text } from "../components/controls/Text";
import { Banner } from "../components/feedback/Banner";
import { Busy } from "../components/feedback/Busy";
import { EmptyState } from "../components/feedback/EmptyState";
import { List } from "../components/layout/List";
import { Screen } from "../components/layout/Screen";
import { Section } from "../components/layout/Section";
import { checkNotices } from "../store/noticeCheck";
import { selectNoticeMatches } from "../store/slices/notices.slice";
import { MatchRow } from "./safety/MatchRow";
import { useNewMatches, useNoticeCheck } from "./safety/useNotices";

export const Safety = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const matches = useSelector(selectNoticeMatches);
  const isNew = useNewMatches(matches);
  const { busy, isClear, problem, status, total } = useNoticeCheck();

  useEffect(() => void dispatch(checkNotices()), [dispatch]);

  const header = (
    <>
      {problem && (
        <Banner tone="warn" icon="cloud-alert-outline" message={problem}>
          <Button kind="pale" compact title={t("common.retry")} onPress={() => dispatch(checkNotices())} />
        </Banner>
      )}
      <Banner message={t("notices.disclaimer")} />
      {matches.length > 0 && <Section title={t("notices.matches", { count: matches.length })} />}
    </>
  );

  return (
    <Screen
      title={t("notices.title")}
      scroll={false}
      top={
        <Text role="status" variant="small" centered>
          {status}
        </Text>
      }
    >
      <List
        data={matches}
        renderItem={({ item }) => <MatchRow match={item} isNew={isNew(item)} />}
        header={header}
        empty={
          isClear ? (
            <EmptyState icon="text-box-search-outline" title={t("notices.none")} message={t("notices.noneHint")} />
          ) : (
            busy && <Busy />
          )
        }
        footer={
          isClear && (
            <Text variant="caption" muted centered>
              {t("notices.compared", { count: total, total: format.number(total) })}
            </Text>
          )
        }
      />
    </Screen>
  );
};
