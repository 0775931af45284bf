export const spoken = {
  areaCode: 'Area code',
  areaCodeExplanation:
    'The words and number repeat every 120 km. Add the area code for anyone more than 50 km away.',
  coordinates: 'Coordinates',
  copyCoordinates: 'Copy coordinates',
  coordinatesCopied: 'Coordinates copied',
} as const;
