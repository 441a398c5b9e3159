// Announcements and the welcome banner.
export { changeAnnouncement, publishAnnouncement, withdrawAnnouncement } from './announcements.js';
export { addBanner, changeBanner, moveBanner, removeBanner } from './banners.js';
