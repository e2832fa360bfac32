// These functions run in the page.

/** A browser has no font scale, so this applies one to the text on screen. */
export const enlargeText = scale => {
  const elements = [
    ...document.querySelectorAll('[dir=auto]:not([data-enlarged])'),
  ];
  const sizes = elements.map(element =>
    ['fontSize', 'lineHeight'].map(name =>
      parseFloat(getComputedStyle(element)[name]),
    ),
  );
  elements.forEach((element, index) => {
    const [fontSize, lineHeight] = sizes[index];
    // The same cap as the kit's Text has for display sizes.
    const factor = fontSize >= 24 ? Math.min(scale, 1.2) : scale;
    Object.assign(element.style, {
      fontSize: `${fontSize * factor}px`,
      lineHeight: `${lineHeight * factor}px`,
    });
    element.dataset.enlarged = 'true';
  });
};

/** Lists the text and controls that are clipped beyond scrolling's reach, or too small. */
export const findLayoutFaults = () => {
  const CONTROLS =
    'input, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox]';
  const AXES = [
    ['overflowX', 'left', 'right'],
    ['overflowY', 'top', 'bottom'],
  ];

  const isClipped = (element, [overflow, start, end]) => {
    let container = element.parentElement;
    while (getComputedStyle(container)[overflow] === 'visible') {
      container = container.parentElement;
    }
    const [inner, outer] = [element, container].map(node =>
      node.getBoundingClientRect(),
    );
    return (
      ['hidden', 'clip'].includes(getComputedStyle(container)[overflow]) &&
      (inner[start] < outer[start] - 1 || inner[end] > outer[end] + 1)
    );
  };

  return [...document.querySelectorAll(`[dir=auto], ${CONTROLS}`)]
    .filter(
      element =>
        element.checkVisibility({visibilityProperty: true}) &&
        !element.closest('[aria-hidden=true]'),
    )
    .flatMap(element => {
      const name = (element.ariaLabel ?? element.textContent).slice(0, 40);
      const isTooSmall =
        element.matches(CONTROLS) &&
        Math.min(element.offsetWidth, element.offsetHeight) < 44;
      return [
        ...(AXES.some(axis => isClipped(element, axis))
          ? [`clipped: ${name}`]
          : []),
        ...(isTooSmall ? [`under 44 points: ${name}`] : []),
      ];
    });
};
