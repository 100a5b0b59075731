import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { requestCameraPermissionsAsync } from "expo-image-picker";
import { requestForegroundPermissionsAsync } from "expo-location";
import * as Notifications from "expo-notifications";
import { router } from "expo-router";
import { Linking, Modal, Platform, RefreshControl } from "react-native";
import {
  fillField,
  findHeading,
  launchApp,
  openScreen,
  pressButton,
  setUpApp,
} from "./harness/app";
import {
  buildPushResponse,
  PERMISSIONS,
  PUSH_TOKEN,
  setAppState,
  stallSockets,
  tapPush,
} from "./harness/device";

const system = setUpApp();

describe("denied permissions", () => {
  async function denyCamera() {
    requestCameraPermissionsAsync.mockResolvedValue(PERMISSIONS.denied);
    launchApp(system, await backend.signInUser(system));
    await pressButton("Add logo");
    await pressButton("Take a photo");
    await screen.findByText("Camera access is off");
  }

  test("without location, a typed postcode sets the service area", async () => {
    requestForegroundPermissionsAsync.mockResolvedValue(PERMISSIONS.denied);
    const owner = await backend.createOwner(system);
    await openScreen(system, owner, "/business/service-area");

    await pressButton("Use my location");
    await screen.findByText("Location access is off");
    await fillField("ZIP or postcode", "60601");
    await pressButton("Save");
    await findHeading("Jobs");

    const { business } = await owner.get("/v1/me");
    expect(business.placeName).toContain("Chicago");
  });

  test("without the camera, only taking a photo is disabled", async () => {
    await denyCamera();

    expect(screen.getByLabelText("Take a photo")).toBeDisabled();
    expect(screen.getByLabelText("Choose from library")).toBeEnabled();
  });

  test("the camera can be tried again after opening the phone's settings", async () => {
    await denyCamera();

    await pressButton("Open phone settings");

    expect(screen.getByLabelText("Take a photo")).toBeEnabled();
  });

  test("without notifications, Settings links to the phone's settings", async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(PERMISSIONS.denied);
    await openScreen(system, await backend.createOwner(system), "/settings");

    await pressButton("Open phone settings");

    await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe("an offer that the socket did not announce", () => {
  let connectSpy;

  afterEach(() => connectSpy.mockRestore());

  beforeEach(async () => {
    const owner = await backend.createOwner(system);
    connectSpy = stallSockets();
    launchApp(system, owner);
    await screen.findByText(/^No offers yet/);
    await backend.createOffer(system, { owner });
  });

  test("appears on pull to refresh", async () => {
    fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");

    expect(await screen.findByText("Leaking sink trap")).toBeOnTheScreen();
  });

  test("appears on returning from the background", async () => {
    setAppState("background");
    setAppState("active");

    expect(await screen.findByText("Leaking sink trap")).toBeOnTheScreen();
  });
});

test("returning from the background reads the network's state again", async () => {
  launchApp(system, await backend.createOwner(system));
  await findHeading("Jobs");
  setAppState("background");
  NetInfo.refresh.mockClear();

  setAppState("active");

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

describe("a call that does not start", () => {
  const ERROR_TEXT = "This device couldn't open an app for that.";

  beforeEach(async () => {
    const owner = await backend.createOwner(system);
    const contact = await backend.createContact(owner);
    Linking.openURL.mockRejectedValueOnce(new Error("Unable to open URL"));
    await openScreen(system, owner, `/clients/${contact.id}`);
  });

  test("shows no error when the user canceled the prompt", async () => {
    Linking.canOpenURL.mockResolvedValueOnce(true);
    const callButton = await screen.findByLabelText("Call");

    await act(async () => fireEvent.press(callButton));

    expect(screen.queryByText(ERROR_TEXT)).toBeNull();
  });

  test("shows an error when the device has no phone app", async () => {
    Linking.canOpenURL.mockResolvedValueOnce(false);

    await pressButton("Call");

    expect(await screen.findByText(ERROR_TEXT)).toBeOnTheScreen();
  });
});

describe("pushes", () => {
  test("a tap on one starts the app on its offer, with Jobs beneath", async () => {
    const { owner, offer } = await backend.createOffer(system);
    Notifications.getLastNotificationResponse.mockReturnValueOnce(
      buildPushResponse(`/offers/${offer.id}`),
    );

    launchApp(system, owner);
    await findHeading("Job offer");
    await pressButton("Back");

    expect(await findHeading("Jobs")).toBeOnTheScreen();
  });

  test("a launch push that is delivered again does not reopen its screen", async () => {
    const owner = await backend.createOwner(system);
    const response = buildPushResponse("/clients");
    Notifications.getLastNotificationResponse
      .mockReturnValueOnce(response)
      .mockReturnValueOnce(response);
    launchApp(system, owner);
    await findHeading("Clients");
    await pressButton("Back");
    screen.unmount();

    launchApp(system, owner);

    expect(await screen.findByText(/^No offers yet/)).toBeOnTheScreen();
  });

  test.each(["/", "/menu"])(
    "a tap on one for Calendar switches the existing tabs from %s",
    async (path) => {
      await openScreen(system, await backend.createOwner(system), path);

      tapPush("/calendar");

      expect(await findHeading("Calendar")).toBeOnTheScreen();
      expect(router.canDismiss()).toBe(false);
    },
  );

  test("a tap on one for another job hides the open job's confirmation", async () => {
    const { owner, job } = await backend.createStartedJob(system);
    await openScreen(system, owner, `/jobs/${job.id}`);
    await pressButton("Complete and request payment");
    await screen.findByText("Request $180.00");

    tapPush(`/jobs/${crypto.randomUUID()}`);

    expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false);
  });

  test("a sheet that a tap has hidden returns with its typed text", async () => {
    await openScreen(system, await backend.createOwner(system), "/clients");
    await pressButton("Add client");
    await fillField("Name", "Maya Chen");

    tapPush("/menu");
    await pressButton("Back");

    expect(await screen.findByLabelText("Name")).toHaveDisplayValue(
      "Maya Chen",
    );
  });

  test("allowing them in the phone's settings registers the device on return", async () => {
    launchApp(system, await backend.createOwner(system));
    await screen.findByText("Turn on");

    setAppState("background");
    Notifications.getPermissionsAsync.mockResolvedValue(PERMISSIONS.granted);
    setAppState("active");

    await waitFor(async () =>
      expect(await system.query("select platform, token from devices")).toEqual(
        [{ platform: Platform.OS, token: PUSH_TOKEN }],
      ),
    );
  });
});
