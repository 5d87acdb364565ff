import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { nativeCamera, showToCamera } from "../../test/camera";
import { createNoticeBackend, SERVER_URL } from "../../test/noticeBackend";
import { createPhone, fill, press, showApp } from "../../test/phone";
import { foregroundChanged } from "../store/slices/app.slice";

jest.mock("expo-camera/build/ExpoCameraManager", () => ({
  __esModule: true,
  default: jest.requireActual("../../test/camera").nativeCamera,
}));

const CODE = "3600523000000";
const CREAM = { name: "Hydrating Cream", brand: "Example", category: "skincare", credit: "Open Data" };

const open = async (route, { permission = "granted", products = [] } = {}) => {
  nativeCamera.permission = permission;
  const backend = createNoticeBackend({ products: { [CODE]: CREAM } });
  const world = await createPhone({ http: backend.http, serverUrl: SERVER_URL });
  await world.addProducts(products);
  await showApp(world, route);
  return { world, backend, lookups: () => backend.requests.filter(({ barcode }) => barcode) };
};

const expectForm = async (fields) => {
  for (const [label, value] of Object.entries(fields)) {
    await screen.findByLabelText(label);
    expect(screen.getByLabelText(label)).toHaveDisplayValue(value);
  }
};

test("with the camera denied, it explains and Enter manually returns to the form", async () => {
  await open("ProductNew", { permission: "denied" });
  await fill("Name", "Half typed");
  await press("Scan barcode");
  expect(await screen.findByText(/Scanning needs permission to use the camera/)).toBeOnTheScreen();
  await press("Enter manually");
  await expectForm({ Name: "Half typed", Barcode: "" });
});

test("a blocked camera points to the settings, and starts on the way back", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  const { world } = await open("Scanner", { permission: "blocked" });
  await press("Open settings");
  expect(openSettings).toHaveBeenCalled();
  await act(async () => world.dispatch(foregroundChanged(false)));
  nativeCamera.permission = "granted";
  await act(async () => world.dispatch(foregroundChanged(true)));
  expect(await screen.findByTestId("barcode-camera")).toBeOnTheScreen();
});

test("a camera that does not start can be tried again", async () => {
  await open("Scanner");
  const { onMountError } = (await screen.findByTestId("barcode-camera")).props;
  await act(async () => onMountError({ nativeEvent: { message: "In use" } }));
  expect(screen.getByText("The scanner didn't start")).toBeOnTheScreen();
  await press("Try again");
  expect(await screen.findByTestId("barcode-camera")).toBeOnTheScreen();
});

test("an unknown code scanned offline opens a blank form that keeps it", async () => {
  const { backend } = await open("Scanner");
  backend.online = false;
  await showToCamera("0012345678905");
  await expectForm({ Barcode: "012345678905", Name: "", Brand: "" });
  expect(screen.getByText(/Couldn't look this barcode up/)).toBeOnTheScreen();
});

test("a hit fills only the empty fields and shows its credit", async () => {
  await open("ProductNew");
  await fill("Name", "My cream");
  await press("Scan barcode");
  await showToCamera(CODE);
  await expectForm({ Barcode: CODE, Name: "My cream", Brand: "Example" });
  expect(screen.getByText("Details from Open Data")).toBeOnTheScreen();
});

test("thirty callbacks make one lookup and open one form", async () => {
  const { lookups } = await open("Scanner");
  await showToCamera("not a product", ...Array(30).fill(CODE), "96385074");
  await expectForm({ Name: "Hydrating Cream" });
  expect(lookups()).toHaveLength(1);
  expect(screen.getAllByLabelText("Name", { includeHiddenElements: true })).toHaveLength(1);
});

test("Enter manually during a slow lookup keeps the code and ignores the answer", async () => {
  const { backend } = await open("ProductNew");
  let answer;
  backend.intercept = () => new Promise((resolve) => (answer = resolve));
  await press("Scan barcode");
  await showToCamera(CODE);
  await press("Enter manually");
  await act(async () => answer(CREAM));
  await expectForm({ Barcode: CODE, Name: "" });
});

test("a code that is already owned says so, however it was written", async () => {
  const { lookups } = await open("Scanner", { products: [{ name: "Mint Balm", barcode: "042100005264" }] });
  await showToCamera("04252614");
  expect(screen.getByText("You already own this")).toBeOnTheScreen();
  await press("Scan another");
  await showToCamera("0042100005264");
  await press("Continue");
  await expectForm({ Name: "Mint Balm", Barcode: "042100005264" });
  expect(lookups()).toEqual([]);
});
