export const needs = /* sql */ `select`;
