import type { Area, ComplaintKind, ComplaintSummary, Language } from '@civic/contract/phone';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/i18n';
import { useArea, useAreasQuery, useCategoriesQuery } from './cityQueries';

/** Chooses between the two texts of a city record. `text` is also used where officials have entered no Telugu. */
export function getLocalText(text: string, teluguText: string | undefined, language: Language): string {
  return language === 'te' && teluguText ? teluguText : text;
}

export function getLocalName(record: { name: string; nameTelugu: string }, language: Language): string {
  return getLocalText(record.name, record.nameTelugu, language);
}

export function getLocalityName(area: Area, language: Language): string {
  return getLocalText(area.locality, area.localityTelugu, language);
}

/** Example: "MVP Colony, Ward 18". Undefined if `areaId` is not among the loaded areas. */
export function useAreaLabel(areaId: string | null): string | undefined {
  const { t } = useTranslation();
  const language = useLanguage();
  const area = useArea(areaId);
  return area && t('city.address', { locality: getLocalName(area, language), wardNo: area.wardNo });
}

/** Writes a geocoded address in the app's language. The server's English `address` is used until the areas load. */
export function useAddressLabel(match: {
  areaId: string | null;
  wardNo: number | null;
  address: string | null;
}): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const area = useArea(match.areaId);
  if (!area || match.wardNo === null) return match.address ?? t('city.outsideCity');
  return t('city.address', { locality: getLocalityName(area, language), wardNo: match.wardNo });
}

/** Example: "Park gate, MVP Colony, Ward 18". */
export function useLandmarkAddressLabel(complaint: ComplaintSummary): string {
  const addressLabel = useAddressLabel(complaint);
  return complaint.landmark ? `${complaint.landmark}, ${addressLabel}` : addressLabel;
}

/** Translates the English `locality` of a complaint, which is null outside the city. */
export function useLocalityLabel(locality: string | null): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const area = useAreasQuery().data?.find((candidate) => candidate.locality === locality);
  return area ? getLocalityName(area, language) : (locality ?? t('city.outsideCity'));
}

/** The name of the complaint's kind is used until the categories load. */
export function useCategoryName(complaint: { kind?: ComplaintKind; category: string }): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const category = useCategoriesQuery().data?.find(({ code }) => code === complaint.category);
  return category ? getLocalName(category, language) : t(`complaints.kinds.${complaint.kind ?? 'issue'}`);
}
