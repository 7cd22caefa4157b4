import { configure } from '@testing-library/react-native';
import { createElement } from 'react';
import { act, create } from 'react-test-renderer';

// Screens wait for a real server, perhaps on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

// Each failed try of a wait words its error. Left alone, an element prints all of React's tree.
let sample;
act(() => void (sample = create(createElement('sample'))));
Object.getPrototypeOf(sample.root).toJSON = function () {
  return `<${this.type.name ?? this.type} ${this.props.testID ?? ''}>`;
};

// React records a stack for every element that it makes, and Jest asks for a hundred frames.
Error.stackTraceLimit = 15;
