export { AnnouncementRow } from "./components/AnnouncementRow";
export { useLatestAnnouncements } from "./hooks/announcements";
