import { useTranslation } from "react-i18next";
import { Button } from "../controls/Button";
import { Text } from "../controls/Text";
import { SideBySide } from "../layout/SideBySide";
import { Sheet } from "./Sheet";

export const ConfirmDialog = ({ title, message, confirm, cancel, destructive, onAnswer }) => {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={() => onAnswer(false)}
      footer={
        <SideBySide>
          <Button kind="quiet" title={cancel ?? t("common.cancel")} onPress={() => onAnswer(false)} />
          <Button kind={destructive ? "danger" : "primary"} title={confirm} onPress={() => onAnswer(true)} />
        </SideBySide>
      }
    >
      {!!message && <Text>{message}</Text>}
    </Sheet>
  );
};
