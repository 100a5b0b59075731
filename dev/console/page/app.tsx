import type { VNode } from "preact";
import { Navigation } from "./components/navigation";
import { usePath } from "./platform/router";
import { sessionToken } from "./platform/session";
import { AccountScreen } from "./screens/account-screen";
import { BusinessScreen } from "./screens/business-screen";
import { ChatListScreen } from "./screens/chat/chat-list-screen";
import { ChatScreen } from "./screens/chat/chat-screen";
import { HomeScreen } from "./screens/home-screen";
import { JobScreen } from "./screens/job/job-screen";
import { NewRequestScreen } from "./screens/new-request/new-request-screen";
import { NotificationsScreen } from "./screens/notifications-screen";
import { RequestScreen } from "./screens/request-screen";
import { SignInScreen } from "./screens/sign-in-screen";
import { ToolPanel } from "./tools/tool-panel";

/** The paths of requests, jobs and chats are those that notifications carry. */
function Screen({ path }: { path: string }): VNode {
  const [, section, id = ""] = path.split("/");

  switch (section) {
    case "new":
      return <NewRequestScreen businessSlug={id} />;
    case "requests":
      return <RequestScreen requestId={id} />;
    case "jobs":
      return <JobScreen jobId={id} />;
    case "chat":
      return id ? <ChatScreen channelUrl={id} /> : <ChatListScreen />;
    case "pros":
      return <BusinessScreen slug={id} />;
    case "notifications":
      return <NotificationsScreen />;
    case "account":
      return <AccountScreen />;
    default:
      return <HomeScreen />;
  }
}

export function App(): VNode {
  const path = usePath();

  return (
    <>
      <header class="top-bar">
        <a class="brand" href="#/">
          <img src="/icon.svg" alt="" />
          Doorstep <span class="muted">for homeowners</span>
        </a>
        {sessionToken && <Navigation path={path} />}
      </header>
      <div class="columns">
        <main class="stack">
          {sessionToken ? <Screen key={path} path={path} /> : <SignInScreen />}
        </main>
        <ToolPanel />
      </div>
    </>
  );
}
