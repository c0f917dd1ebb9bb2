/** A note tucked into a stitched pocket, in a 120 × 120 view box. The app icons are drawn from it. */
export const LOGO_SHAPES = `
  <g transform="rotate(-9 58 44)">
    <rect x="35" y="15" width="44" height="56" rx="5" fill="#FFFDF9" stroke="#17223B" stroke-width="3"/>
    <path d="M45 29h24M45 38h15" stroke="#17223B" stroke-width="3" stroke-linecap="round"/>
  </g>
  <path d="M27 50h66a4 4 0 0 1 4 4v20c0 17-16 27-37 33-21-6-37-16-37-33V54a4 4 0 0 1 4-4z"
    fill="#9DC2E0" stroke="#17223B" stroke-width="3" stroke-linejoin="round"/>
  <path d="M32 60v14c0 11 11 18 28 23.5 17-5.5 28-12.5 28-23.5V60"
    fill="none" stroke="#FFFDF9" stroke-width="2.5" stroke-linecap="round" stroke-dasharray="3.6 5.7"/>
  <path d="M95 15c1.4 8 4 10.6 12 12-8 1.4-10.6 4-12 12-1.4-8-4-10.6-12-12 8-1.4 10.6-4 12-12z" fill="#D2A94F"/>
`;
