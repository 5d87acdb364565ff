import { useEffect, useState } from "react";
import { useDispatch } from "react-redux";
import { useFormat } from "../../components/app/useFormat";
import { Page } from "../../components/layout/Page";
import { abandonForm, openForm } from "../../store/productFormActions";
import { FormBody } from "./FormBody";

/** Opens a form on `start`, a stable object, and opens it afresh when that changes or the user starts over. */
export const ProductForm = ({ start, ...body }) => {
  const dispatch = useDispatch();
  const [decimalMark] = useState(useFormat().decimalMark);
  const [opened, setOpened] = useState({ count: 0, opening: null });
  const show = (opening) => setOpened(({ count }) => ({ count: count + 1, opening }));

  useEffect(() => {
    dispatch(openForm(start, decimalMark)).then(show);
  }, [dispatch, start, decimalMark]);

  const startOver = async (photos) => {
    await dispatch(abandonForm(opened.opening.key, photos));
    show({ ...opened.opening, draft: null });
  };

  return opened.opening ? (
    <FormBody key={opened.count} opening={opened.opening} onStartOver={startOver} {...body} />
  ) : (
    <Page />
  );
};
