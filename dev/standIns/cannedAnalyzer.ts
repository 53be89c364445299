import { once } from 'node:events';
import type { Analysis } from '@garage/core/assistant/analysis';
import type { AiAnalyzer, AnalysisInput } from '../../server/src/ports/aiAnalyzer.ts';
import { ANY_DAMAGE, ANY_SYMPTOM, BY_SYMPTOM } from './cannedAnswers.ts';

export const ANALYZER_BEHAVIOURS = ['answer', 'refuse', 'time out'] as const;

/** Picks an answer that was written in advance by the words of the symptom. It never looks at a photo. */
export class CannedAnalyzer implements AiAnalyzer {
  readonly isCanned = true;
  /** Newest first. */
  readonly asked: AnalysisInput[] = [];
  behaviour: (typeof ANALYZER_BEHAVIOURS)[number] = 'answer';

  async analyze(input: AnalysisInput, signal: AbortSignal): Promise<Analysis> {
    this.asked.unshift(input);
    if (this.behaviour === 'refuse') throw new Error('The AI stand-in was told to refuse.');
    if (this.behaviour === 'time out') await once(signal, 'abort');
    signal.throwIfAborted();

    const { mode, description, language } = input;
    const { causes, suggestions, damage } =
      mode === 'damage' ? ANY_DAMAGE : (BY_SYMPTOM.find(({ words }) => words.test(description)) ?? ANY_SYMPTOM);
    const place = ({ en: 0, ka: 1, ru: 2 } as const)[language];
    return {
      causes: causes.map(([likelihood, urgency, ...titles]) => ({ title: titles[place], likelihood, urgency })),
      suggestions: suggestions.map(([kind, ...names]) => ({ kind, name: names[place] })),
      damage: damage?.map(({ severity, area, repair }) => ({ severity, area: area[place], repair: repair[place] })),
    };
  }
}
