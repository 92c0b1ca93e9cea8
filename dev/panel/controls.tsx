import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { useId, type ComponentProps, type ReactElement, type ReactNode } from "react";
import { useStore } from "zustand";
import type { HardwareState } from "../hardware/hardwareState";
import { simulatedHardware } from "../hardware/simulatedHardware";
import "./controls.css";

type StateKey<Value> = {
  [Key in keyof HardwareState]: HardwareState[Key] extends Value ? Key : never;
}[keyof HardwareState];

interface CardProps {
  title: string;
  icon: ComponentProps<typeof MaterialIcons>["name"];
  children: ReactNode;
}

export function Card({ title, icon, children }: CardProps): ReactElement {
  return (
    <section className="card">
      <h2>
        <span className="card-icon" aria-hidden>
          <MaterialIcons name={icon} size={16} color="currentColor" />
        </span>
        {title}
      </h2>
      {children}
    </section>
  );
}

export function SwitchControl({ label, stateKey }: { label: string; stateKey: StateKey<boolean> }): ReactElement {
  const isChecked = useStore(simulatedHardware, (state) => state[stateKey]);
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        className="switch"
        checked={isChecked}
        onChange={() => simulatedHardware.setState({ [stateKey]: !isChecked })}
      />
    </label>
  );
}

interface SliderControlProps {
  label: string;
  stateKey: StateKey<number>;
  min: number;
  max: number;
  unit: string;
}

export function SliderControl({ label, stateKey, min, max, unit }: SliderControlProps): ReactElement {
  const value = useStore(simulatedHardware, (state) => state[stateKey]);
  return (
    <div className="row">
      {label}
      <input
        type="range"
        className="slider"
        aria-label={label}
        min={min}
        max={max}
        value={value}
        onChange={(event) => simulatedHardware.setState({ [stateKey]: event.target.valueAsNumber })}
      />
      <span className="slider-value">{value + unit}</span>
    </div>
  );
}

interface ChoiceControlProps<Key extends StateKey<string>> {
  label: string;
  stateKey: Key;
  optionLabels: Record<HardwareState[Key], string>;
}

export function ChoiceControl<Key extends StateKey<string>>({
  label,
  stateKey,
  optionLabels,
}: ChoiceControlProps<Key>): ReactElement {
  const selectedValue = useStore(simulatedHardware, (state) => state[stateKey]);
  const groupName = useId();
  return (
    <div className="row" role="radiogroup" aria-label={label}>
      {label}
      <div className="segments">
        {Object.entries<string>(optionLabels).map(([value, optionLabel]) => (
          <label key={value}>
            <input
              type="radio"
              name={groupName}
              checked={value === selectedValue}
              onChange={() => simulatedHardware.setState({ [stateKey]: value })}
            />
            {optionLabel}
          </label>
        ))}
      </div>
    </div>
  );
}
