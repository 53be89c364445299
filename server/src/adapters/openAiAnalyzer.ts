import { answers, type Analysis } from '@garage/core/assistant/analysis';
import type { AiAnalyzer } from '../ports/aiAnalyzer.ts';
import { instructionsFor } from './analysisPrompt.ts';

export interface ModelSettings {
  baseUrl: string;
  model: string;
  apiKey?: string;
}

/** Asks any model that speaks OpenAI's chat completions protocol, hosted or not. */
export const openAiAnalyzer = ({ baseUrl, model, apiKey }: ModelSettings): AiAnalyzer => ({
  isCanned: false,

  async analyze(input, signal) {
    const [{ generateText, Output }, { createOpenAICompatible }] = [
      await import('ai'),
      await import('@ai-sdk/openai-compatible'),
    ];
    const { mode, vehicle, description, complaints, photos } = input;
    const provider = createOpenAICompatible({
      name: 'model',
      baseURL: baseUrl,
      apiKey,
      supportsStructuredOutputs: true,
    });
    const { output } = await generateText({
      model: provider.chatModel(model),
      instructions: instructionsFor(input),
      messages: [
        {
          role: 'user',
          content: [
            { type: 'text', text: JSON.stringify({ vehicle, description, complaints }) },
            ...photos.map((data) => ({ type: 'file' as const, mediaType: 'image/jpeg', data })),
          ],
        },
      ],
      output: Output.object<Analysis>({ schema: answers[mode] }),
      maxRetries: 2,
      abortSignal: signal,
    });
    return output;
  },
});
