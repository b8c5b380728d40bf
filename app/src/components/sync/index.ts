export { OutboxRow } from './OutboxRow';
export { SyncBanner } from './SyncBanner';
export { SyncButton } from './SyncButton';
export { useNotices, useRefusalToasts } from './toasts';
