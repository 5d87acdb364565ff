import { screen } from "@testing-library/react-native";
import { createPhone, press, showApp } from "../../test/phone";

test.each([
  ["Allow notifications", 1],
  ["Not now", 0],
])("onboarding ends on the empty Collection after %s", async (answer, requests) => {
  const world = await createPhone({ onboarded: false });
  const request = jest.spyOn(world.device.notifier, "requestPermission");
  await showApp(world);
  await press("Next", "Next");
  expect(screen.getByText(/Use-by dates are estimates/)).toBeOnTheScreen();
  await press(answer);
  expect(await screen.findByText("Collection")).toBeOnTheScreen();
  expect(request).toHaveBeenCalledTimes(requests);
});
