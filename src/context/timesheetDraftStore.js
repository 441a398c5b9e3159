// What has been typed into timesheets on this phone, by week start. A draft is `{ id, basedOn, rows }`, where
// `basedOn` is the week's revision when typing began. Once sent, it also has the `revision` under which the
// server stored it, or the `failure` of the last attempt.
import { create } from 'zustand';
import { onSignOut } from './sessionStore';

export const useDraftStore = create(() => ({}));

onSignOut(() => useDraftStore.setState({}, true));
