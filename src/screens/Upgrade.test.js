import { screen } from "@testing-library/react-native";
import { createPhone, press, showApp } from "../../test/phone";
import { ROUTES } from "../navigation/routes";
import { purchase, selectEntitlement, verifyEntitlement } from "../store/slices/plan.slice";

test.each(["cancel", "fail"])("a purchase that ends in %s changes nothing", async (outcome) => {
  const world = await createPhone();
  await world.device.billing.setOutcome(outcome);
  await showApp(world, "Settings");
  await press("Upgrade", "Monthly");
  expect(screen.queryAllByText(/didn't go through/)).toHaveLength(outcome === "fail" ? 1 : 0);
  expect(screen.getByRole("button", { name: "Monthly" })).toBeEnabled();
  await world.relaunch();
  expect(world.select(selectEntitlement).tier).toBe("free");
});

test("a purchase survives a relaunch with verification unreachable", async () => {
  const world = await createPhone();
  await world.dispatch(purchase("monthly"));
  await world.device.billing.setOutcome("unreachable");
  world.clock.advance(60 * 86_400_000);
  await world.relaunch();
  await world.dispatch(verifyEntitlement());
  await showApp(world, "Settings");
  expect(await screen.findByText("Paid plan")).toBeOnTheScreen();
});

test("Restore purchases brings back a plan that the cache has lost", async () => {
  const world = await createPhone();
  await world.device.billing.purchase("lifetime");
  await showApp(world, "Settings");
  await press("Restore purchases");
  expect(await screen.findByText("Your paid plan is restored")).toBeOnTheScreen();
});

test.each(Object.keys(ROUTES).filter((name) => ROUTES[name].feature))(
  "a link to %s on free opens Upgrade",
  async (name) => {
    await showApp(await createPhone(), name, { id: "any" });
    expect(await screen.findByRole("button", { name: "Lifetime" })).toBeOnTheScreen();
  }
);
