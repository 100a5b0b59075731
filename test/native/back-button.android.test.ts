import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Modal } from "react-native";
import {
  fillField,
  findHeading,
  launchApp,
  openScreen,
  pressButton,
  pressControl,
  setUpApp,
} from "./harness/app";

const system = setUpApp();

/** Android delivers the press to an open Modal, and otherwise to BackHandler. */
function pressBackButton() {
  const modal = screen.UNSAFE_queryByType(Modal);

  act(() => {
    if (modal) modal.props.onRequestClose();
    else DeviceEventEmitter.emit("hardwareBackPress");
  });
}

test("it returns to the previous screen", async () => {
  await openScreen(system, await backend.createOwner(system), "/menu");
  await findHeading("Menu");

  pressBackButton();

  expect(await findHeading("Jobs")).toBeOnTheScreen();
});

test("it asks before leaving a form with unsaved input", async () => {
  await openScreen(system, await backend.createOwner(system), "/tax");
  await fillField("Tax rate (%)", "8");

  pressBackButton();
  await pressButton("Discard");

  expect(await findHeading("Jobs")).toBeOnTheScreen();
});

test("it asks before leaving an onboarding step with unsaved input", async () => {
  const user = await backend.signInUser(system);
  await user.post("/v1/business", { name: "Rivera Plumbing" });
  launchApp(system, user);
  await pressControl("checkbox", "Plumbing");

  pressBackButton();
  await pressButton("Discard");

  expect(await screen.findByText("Step 1 of 4")).toBeOnTheScreen();
});

test("it closes only the top sheet", async () => {
  await openScreen(system, await backend.createOwner(system), "/clients");
  await pressButton("Add client");
  await fillField("Name", "Maya Chen");
  await pressButton("Close");
  await findHeading("Discard changes?");

  pressBackButton();

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Maya Chen");
});
