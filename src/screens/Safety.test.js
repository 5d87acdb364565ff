import { screen, waitFor } from "@testing-library/react-native";
import { createNoticeBackend, SERVER_URL } from "../../test/noticeBackend";
import { createPhone, press, showApp } from "../../test/phone";
import { checkNotices } from "../store/noticeCheck";
import { selectUnseenNoticeCount } from "../store/slices/notices.slice";

const DISCLAIMER = /Matches may be incomplete/;
const MIST = { brand: "Solaire", name: "Aqua Veil Mist" };
const RECALL = {
  sourceId: "D-1",
  title: `Solaire Aqua Veil mist, ${"5 oz can, ".repeat(40)}`,
  reason: "Benzene was found.",
  firm: "Solaire Inc.",
  reportDate: "2025-03-12",
};

const start = async (notices, product) => {
  const backend = createNoticeBackend({ notices });
  const world = await createPhone({ http: backend.http, serverUrl: SERVER_URL });
  await world.addProducts([product]);
  return { world, backend };
};

test("a new match shows its reason and date, and is seen from then on", async () => {
  const { world } = await start([RECALL], MIST);
  await showApp(world, "Safety");
  const row = await screen.findByRole("button", { name: /^Aqua Veil Mist.*Brand and name match/ });
  expect(row).toHaveTextContent(/Reported Mar 12, 2025.*Reason: Benzene was found/);
  await waitFor(() => expect(world.select(selectUnseenNoticeCount)).toBe(0));
  expect(screen.getByText("New")).toBeOnTheScreen();
  expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
});

test("a match opens the whole notice on the product", async () => {
  const { world } = await start([RECALL], MIST);
  await showApp(world, "Safety");
  await press(/^Aqua Veil Mist.*Benzene/, "Show the whole notice");
  expect(screen.getByText("Recalled by Solaire Inc.")).toBeOnTheScreen();
  expect(screen.getByText(RECALL.title.trim()).props.numberOfLines).toBeUndefined();
});

test("offline, the cached matches appear with the date of the last check", async () => {
  const { world, backend } = await start([RECALL], MIST);
  await world.dispatch(checkNotices());
  backend.online = false;
  world.clock.set(new Date(2026, 5, 20));
  await world.relaunch();
  await showApp(world, "Safety");
  expect(await screen.findByText(/Couldn't reach the server/)).toBeOnTheScreen();
  expect(screen.getByText(/^Last checked Jun 15, 2026/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Aqua Veil Mist.*Benzene/ })).toBeOnTheScreen();
  expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
});

test("a server with no notices gives Not checked, and No matches only after a real check", async () => {
  const { world, backend } = await start([], { name: "Cloud Blush" });
  await showApp(world, "Safety");
  expect(await screen.findByText("Not checked")).toBeOnTheScreen();
  expect(screen.queryByText("No matches")).toBeNull();
  expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  backend.notices = [RECALL];
  await press("Try again");
  expect(await screen.findByText("No matches")).toBeOnTheScreen();
  expect(screen.getByText(/^Last checked/)).toBeOnTheScreen();
});

test("the menu counts unseen matches", async () => {
  const { world } = await start([RECALL], MIST);
  await world.dispatch(checkNotices());
  await showApp(world, "Menu");
  expect(await screen.findByRole("button", { name: "Safety notices" })).toHaveTextContent(/1 new/);
});
