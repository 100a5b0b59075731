export { CalendarFeedScreen as default } from "../../features/calendar/calendar-feed-screen";
