import { useCallback, useEffect, useRef, useState } from "react";
import { useDispatch } from "react-redux";
import { MAX_PHOTOS, movePhoto } from "../../rules/photos";
import { discardUnsavedPhotos, holdPhotos, pickPhotos, rotatePhoto } from "../../store/photoActions";
import { createQueue } from "../../utils/tasks";

/**
 * Changes to a form's photos. Files outlive their place in the list until the form closes, so that a removal can be
 * undone and a saved draft never names a missing file. `onWork` is handed each piece of work that Save must wait for.
 */
export const usePhotoEdits = ({ value, onChange, onWork }) => {
  const dispatch = useDispatch();
  const [form] = useState(() => ({ enqueue: createQueue(), seen: new Set() }));
  const latest = useRef(null);
  const allWork = useRef(null);
  const [arriving, setArriving] = useState(0);
  const [problem, setProblem] = useState(null);

  useEffect(() => {
    latest.current = { value, onChange, onWork };
    value.forEach((photo) => form.seen.add(photo));
    return dispatch(holdPhotos(value));
  }, [dispatch, form, value, onChange, onWork]);

  const change = useCallback((edit) => {
    const { current } = latest;
    current.value = edit(current.value);
    current.onChange(current.value);
  }, []);

  useEffect(
    () => () => {
      const { value: kept } = latest.current;
      // Work that is still under way ends with nowhere to put its photos.
      latest.current = { value: kept, onChange: (late) => dispatch(discardUnsavedPhotos(late, { except: kept })) };
      dispatch(discardUnsavedPhotos([...form.seen], { except: kept }));
    },
    [dispatch, form]
  );

  const work = useCallback((promise) => {
    const done = promise.catch(setProblem);
    allWork.current = Promise.all([allWork.current, done]).then(() => {});
    latest.current.onWork?.(allWork.current);
    return done;
  }, []);

  const add = useCallback(
    (from) => {
      const room = MAX_PHOTOS - latest.current.value.length;
      const picking = dispatch(pickPhotos(from, { room, onPicked: setArriving })).then(({ photos, problem }) => {
        if (photos.length > 0) change((list) => [...list, ...photos]);
        if (photos.length > 0 || problem) setProblem(problem);
        setArriving(0);
        return photos;
      });
      return work(picking);
    },
    [change, dispatch, work]
  );

  useEffect(() => void add("pending"), [add]);

  const replace = (old, photo) => {
    form.seen.add(photo);
    change((list) => list.map((other) => (other.id === old.id ? photo : other)));
  };

  return {
    arriving,
    problem,
    add,
    replace,
    move: (photo, to) => change((list) => movePhoto(list, photo.id, to)),
    /** By place, so that quick taps each turn the result of the one before. */
    rotate: (index) =>
      work(
        form.enqueue(async () => {
          const photo = latest.current.value[index];
          if (photo) replace(photo, await dispatch(rotatePhoto(photo)));
        })
      ),
    remove: (photo) => {
      setProblem(null);
      change((list) => list.filter(({ id }) => id !== photo.id));
    },
    putBack: (photo, index) => change((list) => movePhoto([...list, photo], photo.id, index)),
  };
};
