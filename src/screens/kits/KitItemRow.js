import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { IconButton } from "../../components/controls/IconButton";
import { Tick } from "../../components/controls/Tick";
import { useAsk } from "../../components/feedback/Dialogs";
import { pickKitPhoto, removeFromKit, setKitPhotos, togglePacked } from "../../store/slices/kits.slice";
import { selectCover } from "../../store/slices/photos.slice";
import { useAttempt } from "../hooks/useAttempt";
import { ProductRow } from "../shared/ProductRow";

const ICONS = { camera: "camera-outline", library: "image-outline", productPhoto: "image-remove", remove: "close" };

export const KitItemRow = ({ item: { id, packed }, product }) => {
  const { t } = useTranslation();
  const ask = useAsk();
  const attempt = useAttempt();
  const ownPhoto = useSelector((state) => selectCover(state, id));
  const { name } = product;

  const confirmLosingPhoto = (confirm) =>
    !ownPhoto || ask.confirm({ destructive: true, title: name, message: t("planning.kits.losesPhoto"), confirm });

  const showMore = async () => {
    const options = Object.entries(ICONS)
      .filter(([value]) => ownPhoto || value !== "productPhoto")
      .map(([value, icon]) => ({ value, icon, title: t(`planning.kits.item.${value}`) }));
    const choice = await ask.choose({ title: name, options });
    if (choice === "camera" || choice === "library") attempt(pickKitPhoto(id, choice));
    else if (choice && (await confirmLosingPhoto(t(`planning.kits.item.${choice}`)))) {
      attempt(choice === "remove" ? removeFromKit(id) : setKitPhotos(id, []));
    }
  };

  return (
    <ProductRow
      product={product}
      photo={ownPhoto}
      role="checkbox"
      aria-checked={!!packed}
      quiet={!packed}
      end={<Tick checked={packed} />}
      onPress={() => attempt(togglePacked(id))}
      actions={<IconButton icon="dots-vertical" label={t("planning.kits.item.more", { name })} onPress={showMore} />}
    />
  );
};
