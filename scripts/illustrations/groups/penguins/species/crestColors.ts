export const BLACK_PLUMES = ["#131317", "#1d1e24", "#30323a"];
export const GOLDEN_PLUMES = ["#f6a615", "#fbc02a", "#dd8510", "#fdd34c"];
export const YELLOW_PLUMES = ["#f8dc45", "#fbe978", "#e2bd2c"];
