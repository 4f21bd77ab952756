import type { CardProgram } from '@orilla/contract/cardPrograms';
import { brandColors } from './colors';

interface CardFaceColors {
  gradient: string[];
  wordmark: string;
  text: string;
  muted: string;
  sun: string;
}

/** A card looks the same in the light and dark themes. */
export const cardFaceColors: Record<CardProgram, CardFaceColors> = {
  EU_VISA: {
    gradient: brandColors.cardGradient,
    wordmark: brandColors.gold,
    text: brandColors.white,
    muted: brandColors.cardMuted,
    sun: brandColors.gold,
  },
  AR_VISA: {
    gradient: ['#2468B8', '#0D2B52'],
    wordmark: brandColors.white,
    text: brandColors.white,
    muted: '#DCEBFC',
    sun: brandColors.gold,
  },
  PE_MC: {
    gradient: ['#FCD535', '#E8A200'],
    wordmark: brandColors.black,
    text: brandColors.black,
    muted: '#2E2200',
    sun: '#B9253E',
  },
};

export const frozenCardOverlay = 'rgba(220, 235, 252, 0.22)';
