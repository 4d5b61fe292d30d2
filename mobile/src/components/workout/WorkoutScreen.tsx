import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FirstSync } from '@/components/shell/FirstSync';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StackPage } from '@/components/ui/StackPage';
import { refreshRecords } from '@/hooks/actions';
import { useHasSynced, useRow } from '@/hooks/useRecords';
import { syncNow } from '@/services/sync';
import { ExerciseCard } from './ExerciseCard';

export function WorkoutScreen() {
  const { t } = useTranslation('workout');
  const routine = useRow('routines');
  const hasSynced = useHasSynced();
  const [playing, setPlaying] = useState<number | null>(null);
  // The server does not announce a routine published while the app is open.
  useEffect(() => void syncNow(), []);

  return (
    <StackPage title={t('title')} back="/mas" onRefresh={refreshRecords}>
      {!hasSynced ? (
        <FirstSync />
      ) : !routine || routine.removed ? (
        <EmptyState drawing="workout" title={t('empty')} />
      ) : (
        <>
          <SectionTitle title={routine.title} />
          {routine.exercises.map((exercise, index) => (
            <ExerciseCard
              key={`${routine.rev}-${index}`}
              exercise={exercise}
              isPlaying={index === playing}
              onToggle={() => setPlaying(index === playing ? null : index)}
            />
          ))}
        </>
      )}
    </StackPage>
  );
}
