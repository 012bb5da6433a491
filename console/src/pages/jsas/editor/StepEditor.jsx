import { SEVERITY_LABELS, SEVERITY_TONES } from '@midrail/rules';
import { TriangleAlert } from 'lucide-react';
import { memo } from 'react';
import { Card } from '../../../components/ui/Card.jsx';
import { IconTile } from '../../../components/ui/IconTile.jsx';
import { Select } from '../../../components/ui/Select.jsx';
import { ControlEditor } from './ControlEditor.jsx';
import { useItemUpdater } from './editorContext.js';
import { AddItemButton, ItemMenu } from './ItemButtons.jsx';
import { ItemText } from './ItemText.jsx';
import { CONTROL, HAZARD, STEP } from './outlineItems.js';

// The browser lays out later steps only when they are in view, which keeps a long JSA responsive.
const EAGER_STEP_COUNT = 10;
const LAZY_LAYOUT_CLASSES = '[contain-intrinsic-height:auto_32rem] [content-visibility:auto]';

function HazardEditor({ hazard, path, label }) {
  const updateHazard = useItemUpdater(path);
  const itemProps = { kind: HAZARD, item: hazard, path, label };
  return (
    <div role="group" aria-label={label} className="rounded-2xl border">
      <div className="flex items-start gap-2 rounded-t-2xl bg-fill p-3">
        <IconTile icon={TriangleAlert} tone={SEVERITY_TONES[hazard.severity]} />
        <ItemText
          {...itemProps}
          placeholder="Type a hazard or paste a list."
          className="font-semibold"
          onChange={(description) => updateHazard({ description })}
        />
        <Select
          aria-label="Severity"
          title="Severity"
          options={Object.entries(SEVERITY_LABELS)}
          value={hazard.severity}
          onChange={(event) => updateHazard({ severity: event.target.value })}
          className="w-28 shrink-0"
        />
        <ItemMenu {...itemProps} />
      </div>
      {hazard.controls.map((control, index) => (
        <ControlEditor
          key={control.id}
          control={control}
          path={[...path, 'controls', index]}
          label={`${label}, control ${index + 1}`}
        />
      ))}
      <div className="border-t px-3 py-1.5">
        <AddItemButton kind={CONTROL} path={[...path, 'controls']} />
      </div>
    </div>
  );
}

// Memoised, so that a keystroke renders only its own step.
export const StepEditor = memo(function StepCard({ step, stepIndex }) {
  const path = ['steps', stepIndex];
  const label = `Step ${stepIndex + 1}`;
  const updateStep = useItemUpdater(path);
  const itemProps = { kind: STEP, item: step, path, label };
  return (
    <Card className={stepIndex >= EAGER_STEP_COUNT && LAZY_LAYOUT_CLASSES}>
      <div role="group" aria-label={label} className="space-y-3 px-5 pt-5 pb-3">
        <div className="flex gap-2">
          <IconTile className="rounded-full bg-primary text-white">{stepIndex + 1}</IconTile>
          <ItemText
            {...itemProps}
            placeholder="What does the crew do? Type a step or paste a list."
            className="text-base font-semibold"
            onChange={(instruction) => updateStep({ instruction })}
          />
          <ItemMenu {...itemProps} />
        </div>
        {step.hazards.map((hazard, index) => (
          <HazardEditor
            key={hazard.id}
            hazard={hazard}
            path={[...path, 'hazards', index]}
            label={`${label}, hazard ${index + 1}`}
          />
        ))}
        <AddItemButton kind={HAZARD} path={[...path, 'hazards']} />
      </div>
    </Card>
  );
});
