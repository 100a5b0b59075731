import { ApiError } from "@doorstep/contract/api-error";
import { getChannelUrl } from "@doorstep/contract/channel-url";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { getItem } from "expo-secure-store";
import { shareAsync } from "expo-sharing";
import { Modal } from "react-native";
import {
  fillField,
  findHeading,
  launchApp,
  openScreen,
  pressButton,
  pressControl,
  setUpApp,
} from "./harness/app";
import { keychain, stallWrites } from "./harness/device";

const system = setUpApp();

describe("signing in", () => {
  test("an e-mailed code opens Jobs and stores the session in the keychain", async () => {
    const { id, email } = await backend.createOwner(system);
    launchApp(system);

    await fillField("E-mail", email);
    await pressButton("Send code");
    await findHeading("Check your e-mail");
    await fillField("Code", system.ports.mailer.getSignInCode(email));

    expect(await findHeading("Jobs")).toBeOnTheScreen();
    expect(keychain.get("doorstep.session")).toContain(id);
  });

  test("a keychain that cannot be read leads to Sign in", async () => {
    getItem.mockImplementation(() => {
      throw new Error("User interaction is not allowed.");
    });

    launchApp(system);

    expect(await screen.findByText("Send code")).toBeOnTheScreen();
  });
});

test("a sign-out that could not reach the server is finished at the next launch", async () => {
  const owner = await backend.createOwner(system);
  keychain.set("doorstep.pendingRevocation", owner.token);

  launchApp(system);

  await waitFor(() =>
    expect(keychain.has("doorstep.pendingRevocation")).toBe(false),
  );
  await expect(owner.get("/v1/me")).rejects.toMatchObject({ status: 401 });
});

describe("a job", () => {
  test("accepting an offer books the chosen slot", async () => {
    const { owner } = await backend.createOffer(system);
    launchApp(system, owner);

    await pressButton(/Leaking sink trap/);
    await pressButton("Accept");
    await pressControl("radio", "10:00");
    await pressButton(/^Book /);

    expect(await screen.findByText("On my way")).toBeOnTheScreen();
    expect(await owner.get("/v1/jobs?segment=upcoming")).toMatchObject({
      items: [{ slotStart: backend.getJanuaryTime("10:00") }],
    });
  });

  test("completing it charges the client", async () => {
    const { owner, job } = await backend.createStartedJob(system);
    await openScreen(system, owner, `/jobs/${job.id}`);

    await pressButton("Complete and request payment");
    await pressButton("Request $180.00");

    expect(await screen.findByText("Paid by card")).toBeOnTheScreen();
  });

  test("its receipt reaches the share sheet as a PDF file", async () => {
    const { owner, job } = await backend.createPaidJob(system);
    const sharedUri = new Promise((resolve) =>
      shareAsync.mockImplementation(resolve),
    );
    await openScreen(system, owner, `/jobs/${job.id}`);

    await pressButton("Share receipt");

    expect(await new File(await sharedUri).text()).toMatch(/^%PDF.*%%EOF\s*$/s);
  });

  test("a confirmation stays open until its write fails, and shows the failure", async () => {
    const { owner, job } = await backend.createStartedJob(system);
    await openScreen(system, owner, `/jobs/${job.id}`);
    await pressButton("Complete and request payment");
    const failWrites = stallWrites();
    await pressButton("Request $180.00");
    await screen.findByRole("button", { busy: true });

    fireEvent.press(screen.getByLabelText("Go back"));
    fireEvent.press(screen.getByLabelText("Close"));
    fireEvent(screen.getByLabelText("Close"), "accessibilityEscape");
    fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
    failWrites();

    expect(
      await screen.findByText(new ApiError("offline").message),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText("Close")).toBeEnabled();
  });

  test("a confirmation opens in the Modal of the sheet beneath it", async () => {
    const { owner, job } = await backend.createStartedJob(system);
    await openScreen(system, owner, `/jobs/${job.id}`);

    await pressButton(/Labor and parts/);
    await pressButton("Remove line");

    expect(await findHeading("Remove this line?")).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });
});

test("a day picked in the next month opens in the calendar", async () => {
  await openScreen(system, await backend.createOwner(system), "/calendar");

  await pressButton(/go to a date/);
  await pressButton("Next month");
  await pressControl("radio", "Tuesday, February 16, 2027");

  expect(await screen.findByText("Tue, Feb 16")).toBeOnTheScreen();
});

describe("chat", () => {
  async function openChat() {
    const scenario = await backend.createOffer(system);
    await openScreen(
      system,
      scenario.owner,
      `/chat/${getChannelUrl(scenario.offer.id)}`,
    );
    await screen.findByText("No messages yet");

    return scenario;
  }

  test("a message reaches the client", async () => {
    const { client, offer } = await openChat();

    await fillField("Message", "Is the water off?");
    await pressButton("Send");
    await screen.findByText("sent");

    expect(await backend.listMessageTexts(client, offer)).toEqual([
      "Is the water off?",
    ]);
  });

  test("the client's message appears", async () => {
    const { client, offer } = await openChat();

    await backend.sendMessage(system, client, offer, "Sí, está cerrada 👍");

    expect(await screen.findByText("Sí, está cerrada 👍")).toBeOnTheScreen();
  });

  test("a photo is uploaded from its file URI", async () => {
    const file = new File(Paths.cache, "picked.jpg");
    const size = { width: 160, height: 120 };
    file.write(await backend.createImage(size).jpeg().toBuffer());
    launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: file.uri, ...size }],
    });
    const { client, offer } = await openChat();

    await pressButton("Send a photo");
    await pressButton("Choose from library");
    await screen.findByText("sent");

    expect(await backend.listMessages(client, offer)).toMatchObject([
      { photo: size },
    ]);
  });
});
