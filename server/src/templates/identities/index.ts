import { areaModel } from './area-model.js';
import { factoriseTrinomial, sideFromArea } from './factorise.js';
import { identityAchievers } from './identity-achievers.js';
import { useAnIdentity } from './use-an-identity.js';

export const identityTemplates = [
  areaModel,
  factoriseTrinomial,
  sideFromArea,
  ...identityAchievers,
  useAnIdentity,
];
