import sharp from 'sharp';
import type { ReportCategory } from '../src/modules/reports/rules.js';

const CRACKED_PANEL = `
  <path d="M520 470l-95-120M520 470l110-105M520 470l120 40M520 470l-30 150M520 470l-115 60M520 470l75 130"
    stroke="#fff" stroke-width="5"/>
  <path d="M485 425l75 5 15 60-25 32-42 8-35-35z" fill="none" stroke="#fff" stroke-width="4"/>`;

/** Draws a bus shelter as a JPEG: at night for a lighting report, otherwise by day with a cracked panel. */
export function drawSamplePhoto(category: ReportCategory): Promise<Buffer> {
  const isNight = category === 'lighting';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${isNight ? '#2b3a5c' : '#9dbfd6'}"/><stop offset="1" stop-color="${isNight ? '#d99a6c' : '#e9eee8'}"/>
    </linearGradient>
    <rect width="1200" height="900" fill="url(#sky)"/>
    <g fill="#6f8a5b"><circle cx="120" cy="560" r="210"/><circle cx="420" cy="640" r="150"/><circle cx="1100" cy="580" r="190"/></g>
    <rect y="680" width="1200" height="120" fill="#b9b2a6"/><rect y="800" width="1200" height="100" fill="#55534f"/>
    <rect y="826" width="1200" height="10" fill="#e3c24e"/>
    <g fill="#cfe3e8" fill-opacity=".55" stroke="#2f3b3a" stroke-width="14">
      <path d="M240 300h150v420H240zM390 300h260v420H390zM650 300h150v420H650z"/>
    </g>
    <rect x="205" y="255" width="630" height="50" rx="18" fill="#2f3b3a"/>
    <rect x="275" y="610" width="490" height="22" rx="11" fill="#A64B28"/>
    <rect x="675" y="350" width="100" height="150" fill="#FBF7EF"/>
    <path d="M690 380h70M690 410h70M690 440h70M690 470h45" stroke="#6B5E52" stroke-width="7"/>
    <rect x="905" y="190" width="14" height="550" fill="#2f3b3a"/><rect x="919" y="200" width="105" height="120" rx="8" fill="#FBF7EF"/>
    <circle cx="971" cy="260" r="32" fill="#A64B28"/>
    ${isNight ? '<rect width="1200" height="900" fill="#141a2e" fill-opacity=".4"/>' : CRACKED_PANEL}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
