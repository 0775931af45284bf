import {FLOATING_SHADOW} from './tokens';

/** For views that float over the map. */
export const FLOATING_STYLE = {boxShadow: FLOATING_SHADOW};

/** For library components that do not accept `className`. */
export const FILL_STYLE = {flex: 1};
