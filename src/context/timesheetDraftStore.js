// What has been typed into timesheets on this phone, by week start. A draft is `{ rows }`, with the
// `revision` under which the server has stored it, or the `failure` of the last attempt.
import { create } from 'zustand';
import { onSignOut } from './sessionStore';

export const useDraftStore = create(() => ({}));

onSignOut(() => useDraftStore.setState({}, true));
