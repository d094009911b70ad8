import type { Language } from '@vilacopa/contract/errors';
import {
  CHAMPIONSHIP_STATUS_LABELS,
  MATCH_STATUS_LABELS,
  TAGLINE,
} from '@vilacopa/contract/labels';
import { getPodium } from '@vilacopa/engine/bracket';
import type { Competition } from '@vilacopa/engine/model';
import escapeHtml from 'escape-html';

export interface LinkPreview {
  title: string;
  description: string;
}

export function describeLink(
  competition: Competition | null,
  matchId: string | undefined,
  language: Language,
): LinkPreview {
  if (!competition) return { title: 'Vilacopa', description: TAGLINE[language] };
  const getTeamName = (teamId: string | null) =>
    competition.teams.find(({ id }) => id === teamId)?.name;

  const match = competition.matches.find(({ id }) => id === matchId);
  if (match?.homeTeamId && match.awayTeamId) {
    const score = match.status === 'scheduled' ? '×' : `${match.homeGoals} × ${match.awayGoals}`;
    return {
      title: `${getTeamName(match.homeTeamId)} ${score} ${getTeamName(match.awayTeamId)}`,
      description: `${MATCH_STATUS_LABELS[language][match.status]} · ${competition.name}`,
    };
  }

  const championName = getTeamName(getPodium(competition.matches).championId);
  const details = [
    CHAMPIONSHIP_STATUS_LABELS[language][competition.status],
    championName && `🏆 ${championName}`,
    competition.city,
  ];
  return { title: competition.name, description: details.filter(Boolean).join(' · ') };
}

/** Replaces the page's title with the Open Graph tags that chat apps read. */
export function insertLinkPreview(
  html: string,
  { title, description }: LinkPreview,
  publicUrl: string,
): string {
  const properties = {
    'og:site_name': 'Vilacopa',
    'og:type': 'website',
    'og:title': title,
    'og:description': description,
    'og:image': `${publicUrl}/link-preview.png`,
  };
  const tags = [
    `<title>${escapeHtml(title)}</title>`,
    `<meta name="description" content="${escapeHtml(description)}">`,
    ...Object.entries(properties).map(
      ([property, content]) => `<meta property="${property}" content="${escapeHtml(content)}">`,
    ),
  ];
  // A replacer function, because a replacement string would expand `$&` in a championship's name.
  return html.replace(/<title>.*?<\/title>/, () => tags.join('\n'));
}
