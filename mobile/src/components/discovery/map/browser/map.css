/* What Leaflet draws by itself, in the app's colours and type. */
.leaflet-container.shop-map {
  position: absolute;
  inset: 0;
  background: none;
  font:
    11px/14px PlusJakartaSans_600SemiBold,
    system-ui,
    sans-serif;
  color: var(--color-muted);
}

.shop-map:focus-visible::after {
  content: '';
  position: absolute;
  inset: 4px;
  z-index: 1000;
  border: 2px solid var(--color-link);
  border-radius: 16px;
  pointer-events: none;
}

.shop-map .map-marker {
  display: flex;
  align-items: center;
  justify-content: center;
  white-space: nowrap;
}

.map-pin {
  flex: none;
  border-radius: 50%;
  cursor: pointer;
  pointer-events: auto;
}

.map-pin:hover {
  scale: 1.1;
}

.map-pin:active {
  scale: 0.95;
}

.map-pin:focus-visible {
  outline: 2px solid var(--color-link);
}

.map-place,
.map-footer {
  paint-order: stroke;
  -webkit-text-stroke: 2.5px var(--color-map-land);
}

.map-city {
  font:
    13px/14px PlusJakartaSans_700Bold,
    system-ui,
    sans-serif;
  color: var(--color-grey-text);
}

.map-footer {
  position: absolute;
  z-index: 1000;
  display: flex;
  flex-direction: column;
  gap: 2px;
  margin: 0 0 5px 14px;
  font:
    9px/12px PlusJakartaSans_400Regular,
    system-ui,
    sans-serif;
  color: var(--color-muted);
  white-space: nowrap;
  pointer-events: none;
}

.map-scale {
  border-bottom: 1.5px solid;
}
