import { fireEvent, screen } from "expo-router/testing-library";
import { advanceTime } from "./renderRoute";

/** Presses the control with that accessible name and role, and renders the result. */
export async function pressControl(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Presses the control pressCount times before any promise of the first press settles. */
export async function pressControlRapidly(name, role, pressCount) {
  for (let index = 0; index < pressCount; index += 1) {
    fireEvent.press(screen.getByRole(role, { name }));
  }
  await advanceTime();
}
