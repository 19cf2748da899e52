export { DistanceScreen as default } from '../screens/active-trip/distance-screen';
