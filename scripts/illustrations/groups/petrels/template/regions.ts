/** Plumage regions that several species share, in wing coordinates. */
export const WING_REGIONS = {
  flightFeathers: "-40,62! 70,44 156,29 250,14 310,0 360,-18 404,-44! 420,-80! 640,40! 600,130! -40,130!",
  outerHand: "205,-125! 222,-66 290,-30 370,20 440,100! 640,100! 620,10! 340,-120!",
  carpalBar: "190,-115! 262,-100! 226,-46 150,-6 70,32 -30,72! -30,30! 50,-4 130,-48",
  forewing: "-40,-110! 240,-130! 300,-100! 220,-56 130,-32 -40,-14!",
  leadingEdge: "-40,-110! 240,-140! 430,-70! 400,-38! 300,-66 222,-76 160,-66 100,-54 -40,-52!",
  trailingEdge:
    "-40,84! 70,64 160,52 260,46 350,48 416,36 428,4 390,-30 300,-70! 300,-130! 640,10! 600,130! -40,130!",
  greaterCoverts: "20,30 130,0 230,-20 250,14 156,34 30,56",
  covertPanel: "20,0 110,-32 215,-62 300,-62 388,-40 350,-12 260,10 150,22 50,34",
  primaryBases: "262,-4 330,-34 396,-44 430,-14 390,18 300,30",
};

/** Plumage regions that several species share, in body coordinates. */
export const BODY_REGIONS = {
  head: "-250,-80! -112,-80! -104,-10 -124,40 -140,80! -250,80!",
  eyePatch: "-206,-18 -196,-25 -180,-23 -158,-10! -176,-5 -196,-9",
  eyeSpot: "-205,-17 -197,-24 -188,-22 -188,-13 -198,-12",
  throat: "-240,2! -204,0 -178,8 -160,26 -160,60! -240,60!",
  forehead: "-240,-40! -212,-40! -208,-24 -210,-6 -204,8! -240,8!",
  /** The underparts that a dorsal view shows below the neck and the wing. */
  lowerSide: "-240,-4! -204,-4 -170,4 -140,14 -112,40 -70,56 40,64 120,54 180,35 240,30! 240,110! -240,110!",
  /** The upperparts that a ventral view shows above the cheek and the wing. */
  upperSide:
    "-240,-12! -206,-8 -176,-2 -140,-2 -104,0 -70,-18 0,-36 100,-26 170,-18 240,-16! 240,-100! -240,-100!",
  rumpBand: "10,-80! 54,-80! 84,-34 116,-2 86,28 52,62! 8,62! 50,26 82,-2 48,-36",
};

/** Plumage regions that several species share, in tail coordinates. */
export const TAIL_REGIONS = {
  narrowTip: "86,-60! 120,-60! 120,60! 86,60!",
  broadTip: "68,-60! 120,-60! 120,60! 68,60!",
};
