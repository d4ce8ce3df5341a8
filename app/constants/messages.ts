export const SAVE_ERROR_TITLE = "Couldn't save";
export const SAVE_ERROR_MESSAGE = "Your phone's storage may be full. Free some space and try again.";

export const MAP_NOTICE = "Not for navigation · © OpenStreetMap contributors";
