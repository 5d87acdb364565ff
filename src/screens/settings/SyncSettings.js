import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { Button } from "../../components/controls/Button";
import { SwitchRow } from "../../components/controls/SwitchRow";
import { Text } from "../../components/controls/Text";
import { Banner } from "../../components/feedback/Banner";
import { useAsk } from "../../components/feedback/Dialogs";
import { Section } from "../../components/layout/Section";
import { selectSettings } from "../../store/slices/settings.slice";
import { selectIsSignedIn, selectSync, selectSyncQuestion } from "../../store/slices/sync.slice";
import { turnSyncOff, turnSyncOn } from "../../store/sync/account";
import { loadSyncStatus } from "../../store/sync/session";
import { useAttempt } from "../hooks/useAttempt";
import { usePlanGate } from "../hooks/usePlanGate";
import { AccountRows } from "./sync/AccountRows";
import { RefusedChanges } from "./sync/RefusedChanges";
import { SignInRows } from "./sync/SignInRows";
import { SyncNowRow } from "./sync/SyncNowRow";
import { useLastSyncText } from "./sync/useLastSyncText";

/** Why sync is not running, or null when it is. */
const idleReason = ({ isSignedIn, allowed, isEnabled, question }) => {
  if (!allowed) return isSignedIn ? "lapsed" : "paidOnly";
  if (!isSignedIn) return "signedOut";
  if (!isEnabled) return "off";
  return question ? "paused" : null;
};

export const SyncSettings = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const ask = useAsk();
  const attempt = useAttempt();
  const { allowed, guard } = usePlanGate("sync");
  const { loaded, problem } = useSelector(selectSync);
  const isSignedIn = useSelector(selectIsSignedIn);
  const question = useSelector(selectSyncQuestion);
  const { syncEnabled: isEnabled, serverUrl } = useSelector(selectSettings);
  const lastSync = useLastSyncText();
  const reason = idleReason({ isSignedIn, allowed, isEnabled, question });
  const stateText = reason ? t(`sync.state.${reason}`) : lastSync;

  // A session belongs to one server, so a new address signs out.
  useEffect(() => void dispatch(loadSyncStatus()), [dispatch, serverUrl]);

  const agree = () =>
    ask.confirm({
      title: t(`sync.question.${question}.title`),
      message: t(`sync.question.${question}.message`),
      confirm: t("sync.question.confirm"),
    });
  const turnOn = guard(async () => {
    if (!question || (await agree())) await attempt(turnSyncOn({ agreed: Boolean(question) }));
  });

  return (
    <Section title={t("sync.title")}>
      <SwitchRow
        icon="cloud-sync-outline"
        title={t("sync.switch")}
        subtitle={isSignedIn ? stateText : undefined}
        value={!reason}
        disabled={!isSignedIn}
        onChange={(on) => (on ? turnOn() : attempt(turnSyncOff()))}
      />
      {loaded && !isSignedIn && <Text variant="small">{stateText}</Text>}
      {isSignedIn && !!question && (
        <Banner tone="warn" icon="pause-circle-outline" message={t(`sync.question.${question}.notice`)}>
          <Button compact title={t(`sync.question.${question}.action`)} onPress={turnOn} />
        </Banner>
      )}
      {isEnabled && allowed && !!problem && <Banner tone="warn" icon="cloud-alert-outline" message={t(problem)} />}
      {!reason && <RefusedChanges />}
      {!reason && <SyncNowRow />}
      {loaded && (isSignedIn ? <AccountRows /> : <SignInRows />)}
      <Text variant="small" muted>
        {t("sync.about")}
      </Text>
    </Section>
  );
};
