export { unreadByPerson, unreadFromRider } from './unread.ts';
