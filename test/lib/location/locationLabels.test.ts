import { describePrecision, formatCoordinates } from '@/lib/location/locationLabels';

it.each([
  [-1, '33.85681° S, 151.21528° E', 'exact'],
  [50, '33.8568° S, 151.2153° E', 'to about 50 m'],
  [200, '33.857° S, 151.215° E', 'to about 200 m'],
  [5000, '33.86° S, 151.22° E', 'to about 5 km'],
])('shows a location at precisionM %d as "%s"', (precisionM, expectedCoordinates, expectedPrecision) => {
  expect(formatCoordinates({ lat: -33.856812, lon: 151.215281, precisionM })).toBe(expectedCoordinates);
  expect(describePrecision(precisionM)).toBe(expectedPrecision);
});
