import type { DistrictStyle } from './districts.js';

interface NameVocabulary {
  stems: string[];
  throughSuffixes: string[];
  deadEndSuffixes: string[];
}

function splitWords(text: string): string[] {
  return text.trim().split(/,\s*/);
}

/** Each period named its streets differently: trades, then statesmen and battles, then poets and lakes, then nature. */
export const NAME_VOCABULARIES: Record<DistrictStyle, NameVocabulary> = {
  medieval: {
    stems:
      splitWords(`Sheep, Silver, Castle, Friar, Church, St Mary's, Corn, Market, Guildhall, Butcher, Cooper, Glover,
      Swan, Angel, Bell, Crown, Fish, Gold, Salt, Wool, Chantry, Almshouse, Bakehouse, Pump, Cross, Broad, Finkle, Horsefair,
      Saddler, Mercer, Draper, Vine, Lamb, Star, Dolphin, Minster, Tithe, Bull, Conduit, Fleece, Woolpack, Dyer, Well,
      Chapel, King, Queen, George, Talbot, Mitre, St John's, St Peter's, Hatter, Cutler, Barley, Pepper, Honey, Goose`),
    throughSuffixes: ['Street', 'Street', 'Lane', 'Row'],
    deadEndSuffixes: ['Yard', 'Court', 'Place'],
  },
  victorian: {
    stems:
      splitWords(`Albert, Victoria, Alma, Inkerman, Gladstone, Palmerston, Disraeli, Peel, Cobden, Bright, Salisbury,
      Havelock, Gordon, Nelson, Wellington, Raglan, Clarence, Cambridge, Oxford, York, Stanley, Livingstone, Brunel,
      Stephenson, Watt, Arkwright, Faraday, Darwin, Alexandra, Beatrice, Alice, Louise, Helena, Leopold, Arthur, Alfred,
      Edward, Adelaide, Melbourne, Russell, Derby, Granville, Hartington, Cavendish, Portland, Bedford, Grafton, Argyle,
      Albion, Hope, Providence, Prospect, Union, Regent, Cromwell, Hampden, Milton, Napier, Roberts, Baker, Foundry, Gas,
      Railway, Brewery, Nursery, Garfield, Lincoln, Florence, Ethel, Edith, Maud, Henry, Charles, James, Spencer, Percy,
      Cecil, Sidney, Howard, Norfolk, Belgrave, Grosvenor, Osborne, Balmoral, Clifton, Canning, Shaftesbury, Rosebery`),
    throughSuffixes: ['Street', 'Street', 'Road'],
    deadEndSuffixes: ['Terrace', 'Place', 'Street'],
  },
  interwar: {
    stems:
      splitWords(`Tennyson, Wordsworth, Keats, Shelley, Byron, Browning, Kipling, Chaucer, Dryden, Coleridge, Hardy,
      Austen, Brontë, Dickens, Ruskin, Masefield, Windermere, Coniston, Grasmere, Derwent, Ullswater, Keswick, Kendal,
      Malvern, Cotswold, Chiltern, Mendip, Pennine, Quantock, Cheviot, Windsor, Sandringham, Warwick, Kenilworth, Ludlow,
      Arundel, Conway, Richmond, Beech, Elm, Lime, Chestnut, Sycamore, Acacia, Laburnum, Poplar, Cedar, Hawthorn, Maple,
      Lilac, Holly, Fairfield, Woodland, Hillside, Broadmead, Greenhill, Sunnyside, Parkside, Elgar, Purcell, Holst,
      Gainsborough, Constable, Turner, Reynolds, Hogarth, Severn, Trent, Avon, Welland, Thames, Tamar, Addison, Lansbury`),
    throughSuffixes: ['Avenue', 'Road', 'Crescent', 'Drive'],
    deadEndSuffixes: ['Grove', 'Gardens', 'Close'],
  },
  estate: {
    stems:
      splitWords(`Kestrel, Curlew, Lapwing, Plover, Linnet, Goldfinch, Nightingale, Kingfisher, Mallard, Teal, Swift,
      Swallow, Merlin, Osprey, Sandpiper, Redwing, Fieldfare, Skylark, Partridge, Woodpecker, Bluebell, Primrose, Cowslip,
      Foxglove, Campion, Clover, Sorrel, Teasel, Bramble, Bracken, Heather, Gorse, Harebell, Speedwell, Celandine, Bryony,
      Comfrey, Tansy, Yarrow, Saffron, Lavender, Rosemary, Juniper, Rowan, Hazel, Alder, Aspen, Hornbeam, Larch, Willow,
      Blackthorn, Mulberry, Damson, Bramley, Russet, Pippin, Badger, Otter, Fallow, Squirrel, Harvest, Ploughman, Thatcher,
      Wheelwright, Farrier, Shepherd, Fletcher, Forester, Cloister, Abbot, Canon, Tintern, Fountains, Rievaulx, Bolton,
      Chatsworth, Blenheim, Burghley, Hardwick, Belvoir, Longleat, Woburn, Ascot, Epsom, Goodwood, Aintree, Sandown`),
    throughSuffixes: ['Drive', 'Way', 'Road'],
    deadEndSuffixes: ['Close', 'Close', 'Close', 'Court', 'Croft', 'Rise', 'Mews'],
  },
  industrial: {
    stems:
      splitWords(`Whittle, Telford, Kelvin, Newton, Edison, Marconi, Baird, Dalton, Turing, Lovelace, Babbage, Boulton,
      Crompton, Davy, Fleming, Franklin, Joule, Bessemer, Trevithick, Brindley, Commerce, Progress, Pioneer, Venture`),
    throughSuffixes: ['Road', 'Way'],
    deadEndSuffixes: ['Court', 'Close', 'Park'],
  },
  village: {
    stems:
      splitWords(`Church, Manor, Rectory, Glebe, School, Forge, Orchard, Pound, Back, Hall, Vicarage, Pinfold, Dovecote,
      Paddock, Home Farm, Malthouse, Spring, Pond, Barn, Meadow, Smithy, Yew Tree, Pear Tree, Stocks, Bakers, Town End,
      Old Hall, Hunters, Brook, Townsend, Butts, Maypole, Cherry Tree, Dairy, Granary, Walnut Tree, Rookery, Tithe Barn`),
    throughSuffixes: ['Lane', 'Lane', 'Road'],
    deadEndSuffixes: ['Close', 'End', 'View', 'Croft'],
  },
};

export const FARM_NAMES = splitWords(`Manor, Grange, Lodge, Glebe, Hill Top, Elms, Park, Wold, Rectory, Highgate, Brook,
  Spinney, New House, Ash Tree, Bottom, Coldharbour, Moat, Poplars, White House, Warren, Ivy, Sunrise, Lower, Redhouse`);

export const PUB_NAMES =
  splitWords(`The Red Lion, The Royal Oak, The White Hart, The Plough, The Railway Arms, The Wheatsheaf,
  The Three Tuns, The Black Horse, The Fox and Hounds, The Cricketers, The Rose and Crown, The Coach and Horses, The Bell,
  The Jenny Wren, The Navigation, The Green Man, The Hare and Hounds, The Barley Mow, The Chequers, The Woolpack, The Swan,
  The Rising Sun, The Queen's Head, The Five Bells, The Malt Shovel`);
