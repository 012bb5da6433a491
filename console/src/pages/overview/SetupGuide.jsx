import { ArrowRight, Check } from 'lucide-react';
import { TitleCell } from '../../components/table/Table.jsx';
import { Badge } from '../../components/ui/Badge.jsx';
import { Button } from '../../components/ui/Button.jsx';
import { Card } from '../../components/ui/Card.jsx';
import { IconTile } from '../../components/ui/IconTile.jsx';
import { useLists } from '../../hooks/useApi.js';

function listSteps({ sites, users, assets, jsas }) {
  return [
    {
      title: 'Add a site',
      detail: 'People, assets and JSAs all belong to one.',
      to: '/sites',
      isDone: sites.length > 0,
    },
    {
      title: 'Add your crew',
      detail: 'Include a supervisor, who is told when work stops.',
      to: '/people',
      isDone: users.some((user) => user.siteIds.length > 0),
    },
    {
      title: 'Add an asset',
      detail: 'Print its label, so that crews can scan it.',
      to: '/assets',
      isDone: assets.length > 0,
      isOptional: true,
    },
    {
      title: 'Publish a JSA',
      detail: 'Paste its steps, hazards and controls from the document you use today.',
      to: '/jsas',
      isDone: jsas.some((jsa) => jsa.version > 0),
    },
  ];
}

/** Shown until a crew has something to check. */
export function SetupGuide() {
  const { data } = useLists('sites', 'users', 'assets', 'jsas');
  const steps = data ? listSteps(data) : [];
  if (steps.every((step) => step.isDone || step.isOptional)) return null;

  const nextIndex = steps.findIndex((step) => !step.isDone);
  return (
    <Card title="Get your first crew checking" subtitle={`Next step: ${steps[nextIndex].title}.`}>
      <ol>
        {steps.map(({ title, detail, to, isDone }, index) => (
          <li key={to} className="flex items-center justify-between gap-4 border-t px-5 py-3">
            <TitleCell
              tile={
                <IconTile
                  tone={isDone ? 'success' : 'neutral'}
                  icon={isDone && Check}
                  className="rounded-full"
                >
                  {index + 1}
                </IconTile>
              }
              title={title}
              detail={detail}
            />
            {isDone ? (
              <Badge tone="success">Done</Badge>
            ) : (
              <Button
                to={to}
                icon={ArrowRight}
                variant={index === nextIndex ? 'primary' : 'outline'}
                className="w-42"
              >
                {title}
              </Button>
            )}
          </li>
        ))}
      </ol>
    </Card>
  );
}
