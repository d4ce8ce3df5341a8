import { STANDARD_THEME } from "../../constants/theme";

const { colors, gradients, speciesBackground } = STANDARD_THEME;

// The cover's height follows from its width, so that it fills a page in both WebKit and Chromium.
// A photo's width follows from its height, so that an upright one is not cropped.
export const BOOK_STYLES = `
  @page :first { @bottom-right { content: none; } }
  .page { break-after: page; }
  .new-page { break-before: page; }
  h2 { margin-bottom: 14px; font-size: 30px; line-height: 1.2; letter-spacing: -0.6px; color: ${colors.dark}; }
  h3 { margin: 2px 0 6px; font-size: 22px; line-height: 1.2; letter-spacing: -0.4px; color: ${colors.dark}; }

  .cover { aspect-ratio: 1 / 1.45; overflow: hidden; border-radius: 14px; color: ${colors.onFill}; background: ${colors.dark}; }
  .cover img { aspect-ratio: 1; object-fit: cover; }
  .cover div { padding: 5% 7% 0; }
  .cover .overline { font-size: 13px; letter-spacing: 3px; color: inherit; }
  .cover h1 { margin: 8px 0 14px; font-size: 52px; line-height: 1.05; letter-spacing: -1.2px; }
  .cover h1.long { font-size: 32px; line-height: 1.15; letter-spacing: -0.5px; }
  .cover h1::after { content: ""; display: block; width: 64px; margin-top: 18px; border-top: 4px solid ${colors.primary}; }
  .cover p { font-size: 17px; }

  .figures { margin-bottom: 16px; }
  .figure { padding: 14px; border-radius: 12px; font-size: 12px; color: ${colors.onFill}; }
  .figure strong { display: block; font-size: 25px; letter-spacing: -0.5px; }
  .figure:nth-child(1) { background: ${gradients.blue[0]}; }
  .figure:nth-child(2) { background: ${gradients.raspberry[0]}; }
  .figure:nth-child(3) { background: ${gradients.teal[0]}; }
  .figure:nth-child(4) { background: ${gradients.indigo[0]}; }

  .day { margin-bottom: 28px; }
  .day-note, .diary { margin-top: 12px; }
  .day header { padding-top: 14px; border-top: 2px solid ${colors.primary}; }
  .day header .secondary { font-size: 13px; }
  .diary { font: 15px/1.6 Georgia, serif; }
  .photos { justify-content: center; margin-top: 12px; }
  .photos figure { flex: 0 1 auto; }
  .photos img { width: auto; max-width: 100%; height: 255px; object-fit: cover; border-radius: 10px; }
  .photos figcaption { width: 0; min-width: 100%; }
  figcaption { margin-top: 4px; }

  .picture { aspect-ratio: 1; overflow: hidden; border-radius: 10px; background: linear-gradient(${speciesBackground.join(", ")}); }
  .tally { margin-top: 12px; font-size: 9px; line-height: 1.25; }
  .tally figure { flex: 0 0 calc(25% - 10px); }
  .tally strong { display: block; }
  .species { margin-bottom: 12px; font-size: 9px; }
  .species figure { flex: 0 0 calc(20% - 8px); }
  .species strong { font-size: 10.5px; }
`;
