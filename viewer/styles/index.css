@import 'maplibre-gl/dist/maplibre-gl.css';
@import 'pretendard/dist/web/variable/pretendardvariable-dynamic-subset.css';

/* The build prepends the variables, which it generates from src/theme/tokens.ts. */
@import './base.css';
@import './controls.css';
@import './content.css';
@import './mapLayout.css';
@import './messageLayout.css';
