import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { Row } from "../../../components/controls/Row";
import { Busy } from "../../../components/feedback/Busy";
import { useAsk } from "../../../components/feedback/Dialogs";
import { AppleButton } from "../../../components/sync/AppleButton";
import { KeySheet } from "../../../components/sync/KeySheet";
import { selectHasBeenPaid } from "../../../store/slices/plan.slice";
import { selectSync } from "../../../store/slices/sync.slice";
import { createSyncKey, signInWithKey, signInWithPlatform } from "../../../store/sync/account";
import { usePlanGate } from "../../hooks/usePlanGate";
import { useAccountTask } from "./useAccountTask";

export const SignInRows = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const ask = useAsk();
  const { busy, run } = useAccountTask();
  const { providers } = useSelector(selectSync);
  const { guard } = usePlanGate("sync");
  // Someone whose plan has lapsed must still be able to sign in and delete their cloud data.
  const hasBeenPaid = useSelector(selectHasBeenPaid);
  const gated = (action) => (hasBeenPaid ? action : guard(action));

  const signIn = (provider) => gated(() => run(signInWithPlatform(provider)));
  const createKey = gated(async () => {
    const { ok, value } = await run(createSyncKey());
    if (ok) await ask.custom(KeySheet, { syncKey: value });
  });
  const enterKey = gated(() =>
    ask.prompt({
      title: t("sync.key.enter"),
      message: t("sync.key.enterMessage"),
      label: t("sync.key.label"),
      confirm: t("sync.key.signIn"),
      autoCapitalize: "characters",
      autoComplete: "off",
      autoCorrect: false,
      save: (text) => dispatch(signInWithKey(text)),
    })
  );

  if (busy) return <Busy />;
  return (
    <>
      {providers.includes("apple") && <AppleButton onPress={signIn("apple")} />}
      {providers.includes("google") && <Row icon="google" title={t("sync.signIn.google")} onPress={signIn("google")} />}
      <Row icon="key-plus" title={t("sync.key.create")} subtitle={t("sync.key.createHint")} onPress={createKey} />
      <Row icon="key-outline" title={t("sync.key.enter")} subtitle={t("sync.key.enterHint")} onPress={enterKey} />
    </>
  );
};
