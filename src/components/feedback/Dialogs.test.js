import { act, renderHook } from "@testing-library/react-native";
import { Dialogs, useAsk } from "./Dialogs";

test("a question asked twice at once opens one dialog, and can be asked again once answered", async () => {
  const Dialog = jest.fn(() => null);
  const { result } = renderHook(useAsk, { wrapper: Dialogs });
  const ask = () => result.current.custom(Dialog, { title: "Delete?" });
  const answer = (value) => act(() => Dialog.mock.lastCall[0].onAnswer(value));

  const answers = [];
  act(() => void answers.push(ask(), ask()));
  answer("first");
  act(() => void answers.push(ask()));
  answer("again");
  expect(await Promise.all(answers)).toEqual(["first", undefined, "again"]);
});
