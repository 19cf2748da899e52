import { RiderNameForm } from './rider-name-form';

export function NewRiderScreen() {
  return <RiderNameForm rider={null} />;
}
